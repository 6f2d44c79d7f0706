import { useNavigation } from '@react-navigation/native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating "+" button. `day` presets the new meeting's date. */
export function NewMeetingButton({ day }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="New meeting"
      onPress={() => navigation.navigate('NewMeeting', day && { day })}
      className="absolute bottom-3 right-5 h-14 w-14 items-center justify-center rounded-card bg-fill shadow-floating md:bottom-8 md:right-8"
    >
      <Icon name="add" size={30} tone="onfill" />
    </Touchable>
  );
}
