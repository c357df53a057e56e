import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeaderButton } from './HeaderButton';
import { ScreenHeader } from './ScreenHeader';

interface FormHeaderProps {
  title: string;
  onSave: () => void;
  saveLabel?: string;
  isSaving?: boolean;
}

export function FormHeader({
  title,
  onSave,
  saveLabel = 'Save',
  isSaving,
}: FormHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={title}
      leading={<HeaderButton label="Cancel" isPrimary={false} onPress={navigation.goBack} />}
      trailing={<HeaderButton label={saveLabel} isLoading={isSaving} onPress={onSave} />}
    />
  );
}
