import { configureGlobal } from 'fast-check';

// A fixed seed makes every run try the same cases. Set TEST_SEED to try others.
configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });
