import { configureGlobal } from "fast-check";

configureGlobal({ seed: 101_102, numRuns: 100 });
