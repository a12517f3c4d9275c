import dotenv from 'dotenv';
import { run } from './run.ts';

dotenv.config({ quiet: true });
await run(process.env);
