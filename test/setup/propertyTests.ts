import fc from 'fast-check';

fc.configureGlobal({ seed: 13_475, numRuns: 200 });
