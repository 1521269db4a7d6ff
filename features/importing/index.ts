export { useImport } from './useImport';
