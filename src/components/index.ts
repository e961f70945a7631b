export { Icon, type IconName } from './Icon/Icon';
export { IconButton } from './IconButton/IconButton';
export { Text } from './Text/Text';
export { TextScaleCap } from './TextScaleCap/TextScaleCap';
export { Touchable } from './Touchable/Touchable';
