import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One of the five tabs, in the tab bar or the sidebar. */
export function TabButton({ tab, isActive, onSelect, textVariant, className }) {
  const tone = isActive ? 'onfill' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => onSelect(tab.name)}
      className={`items-center ${isActive ? 'bg-fill' : 'bg-transparent md:web:hover:bg-tint'} ${className}`}
    >
      <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} tone={tone} />
      <Text variant={textVariant} tone={tone} maxFontSizeMultiplier={1.5} className="shrink">
        {tab.title}
      </Text>
    </Touchable>
  );
}
