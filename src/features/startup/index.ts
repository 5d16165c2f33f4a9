export { DependencyProvider, type Dependencies } from './DependencyProvider';
