import type { StaffPanel } from '../staff-panel';

export const warrantyPanels: StaffPanel[] = [];
