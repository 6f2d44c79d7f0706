import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useStores';
import { Button } from '../Button';
import { NotifyCheckbox } from '../form/NotifyCheckbox';
import { ListCard } from '../list/ListCard';
import { ListRow } from '../list/ListRow';
import { IconHeading } from '../status/IconHeading';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';

function MenuContent({ title, choices, close }) {
  return (
    <>
      <Text variant="heading" headingLevel={2} className="px-1 pb-1">
        {title}
      </Text>
      <ListCard>
        {choices.map((choice) => (
          <ListRow
            key={choice.label}
            icon={choice.icon}
            title={choice.label}
            tone={choice.variant === 'danger' ? 'overdue' : undefined}
            onPress={() => close(choice)}
          />
        ))}
      </ListCard>
    </>
  );
}

function PromptContent({ icon, title, message, choices, canNotify, close }) {
  const [notify, setNotify] = useState(Boolean(canNotify));
  return (
    <>
      <View className="py-2">
        <IconHeading icon={icon} title={title} message={message} />
      </View>
      {canNotify && <NotifyCheckbox value={notify} onChange={setNotify} />}
      {choices.map((choice) => (
        <Button
          key={choice.label}
          label={choice.label}
          variant={choice.variant}
          onPress={() => close({ ...choice, notify })}
        />
      ))}
    </>
  );
}

/** Renders the dialog or menu of the feedback store. */
export function DialogHost() {
  const dialog = useStore(useFeedback(), (state) => state.dialog);
  if (!dialog) return null;

  const { title, choices, isMenu, cancelLabel = 'Cancel' } = dialog;
  const dismissDialog = () => dialog.close(null);
  const isDestructive = !isMenu && choices[0]?.variant === 'danger';

  return (
    <ModalLayer key={title} label={title} onDismiss={dismissDialog}>
      <View className="flex-1 items-center justify-center px-5 py-12">
        <Backdrop onPress={dismissDialog} />
        <View className="w-full max-w-dialog shrink overflow-hidden rounded-dialog border border-line bg-page">
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-2.5 p-5">
              {isMenu ? <MenuContent {...dialog} /> : <PromptContent {...dialog} />}
              <Button
                label={cancelLabel}
                variant="secondary"
                dataSet={{ autofocus: isDestructive || undefined }}
                onPress={dismissDialog}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}
