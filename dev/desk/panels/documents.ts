import type { StaffPanel } from '../staff-panel';

export const documentPanels: StaffPanel[] = [];
