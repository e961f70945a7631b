export { addTo } from '../../groups';
