export { deviceNumberStyle as systemNumberStyle } from '../../core/amount/style';
