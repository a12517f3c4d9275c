// A worker thread inherits no runner's TypeScript support, so when run from source it loads this.
import { register } from 'tsx/esm/api';

register();
