import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { SheetHeading } from './SheetHeading';
import type { ExportFormat } from '../../api/exports';
import type { Round } from '../../api/types';
import { useDeviceServices } from '../../hooks/deviceServices';
import { useNotices } from '../../hooks/notices';
import { useDownloadExport } from '../../hooks/results';
import type { SharedFile } from '../../services/types';
import { colors } from '../../theme';
import { Icon, type IconName } from '../Common/Icon';
import { ListGroup } from '../Common/ListGroup';
import { ListRow } from '../Common/ListRow';
import { Sheet } from '../Common/Sheet';

const EXPORT_OPTIONS: {
  format: ExportFormat;
  icon: IconName;
  title: string;
  description: string;
}[] = [
  { format: 'png', icon: 'image', title: 'Image', description: 'The matrix, ready for a slide' },
  { format: 'pdf', icon: 'file-text', title: 'PDF report', description: 'A complete board paper' },
  { format: 'xlsx', icon: 'grid', title: 'Excel', description: 'The risk register and actions' },
  { format: 'csv', icon: 'list', title: 'CSV', description: 'The register, for other tools' },
];

interface ShareSheetProps {
  reviewTitle: string;
  round: Round;
  onClose: () => void;
}

export function ShareSheet({ reviewTitle, round, onClose }: ShareSheetProps): ReactElement {
  const { shareFile } = useDeviceServices();
  const { showError } = useNotices();
  const download = useDownloadExport();
  const pendingFormat = download.isPending ? download.variables.format : undefined;

  function shareDownload(file: SharedFile): void {
    onClose();
    shareFile(file).catch(showError);
  }

  function startDownload(format: ExportFormat): void {
    // `mutate` calls back only for its latest call and only while mounted, so choosing another
    // format or closing the sheet cancels the share.
    download.mutate({ reviewTitle, round, format }, { onSuccess: shareDownload });
  }

  return (
    <Sheet label="Share results" onClose={onClose}>
      <SheetHeading
        title={`Share round ${round.number}`}
        subtitle={
          round.status === 'open'
            ? 'The team’s figures so far. The round is still open.'
            : 'The team’s final figures for this round.'
        }
      />
      <ListGroup>
        {EXPORT_OPTIONS.map(({ format, icon, title, description }) => (
          <ListRow
            key={format}
            aria-busy={format === pendingFormat}
            leading={<Icon name={icon} size={22} color="link" />}
            title={title}
            subtitle={format === pendingFormat ? 'Preparing…' : description}
            trailing={
              format === pendingFormat && <ActivityIndicator aria-hidden color={colors.link} />
            }
            onPress={() => startDownload(format)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
