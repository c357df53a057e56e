import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RootNavigation } from '../../navigation/types';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { ButtonRow } from '../Common/ButtonRow';
import { Sheet } from '../Common/Sheet';

const TITLE = 'Why results update in batches';

export function PublicationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation<RootNavigation>();

  return (
    <Sheet label={TITLE} onClose={onClose}>
      <AppText role="heading" variant="heading">
        {TITLE}
      </AppText>
      <AppText color="softText">
        If the figures moved with every submission, anyone watching could work out what a colleague
        had just answered.
      </AppText>
      <AppText color="softText">
        So they update with every third submission, and when the round closes. If only one person
        has yet to submit, the update waits for them.
      </AppText>
      <ButtonRow>
        <Button
          label="How scores work"
          variant="outline"
          onPress={() => navigation.navigate('ScoresHelp')}
        />
        <Button label="Got it" onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
