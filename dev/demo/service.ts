import type { DemoStep } from './demo-step';

export const addDemoService: DemoStep = () => Promise.resolve();
