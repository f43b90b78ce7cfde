import type { DemoStep } from './demo-step';

export const addDemoDocuments: DemoStep = () => Promise.resolve();
