import type { StaffPanel } from '../staff-panel';

export const roadsidePanels: StaffPanel[] = [];
