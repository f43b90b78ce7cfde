import type { StaffPanel } from '../staff-panel';

export const servicePanels: StaffPanel[] = [];
