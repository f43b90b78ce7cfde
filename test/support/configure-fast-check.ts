import fc from 'fast-check';

fc.configureGlobal({ seed: 240117, numRuns: 200 });
