export { AttributeManager } from './AttributeManager';
