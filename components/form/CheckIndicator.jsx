import { View } from 'react-native';
import { Icon } from '../Icon';

/** The visual indicator only. The enclosing control carries the role and the checked state. */
export function CheckIndicator({ isChecked, isRound, isDisabled }) {
  const stateClasses = isChecked ? 'border-fill bg-fill' : 'border-edge bg-transparent';
  const shapeClass = isRound ? 'rounded-full' : 'rounded-box';
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <View
      className={`h-6 w-6 items-center justify-center border-2 ${stateClasses} ${shapeClass} ${opacityClass}`}
    >
      {isChecked && <Icon name="checkmark" size={18} tone="onfill" />}
    </View>
  );
}
