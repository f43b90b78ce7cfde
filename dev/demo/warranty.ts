import type { DemoStep } from './demo-step';

export const addDemoWarranty: DemoStep = () => Promise.resolve();
