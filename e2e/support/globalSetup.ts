import { buildDevServer } from '../../dev/processes';

// Jest requires a default export here.
export default buildDevServer;
