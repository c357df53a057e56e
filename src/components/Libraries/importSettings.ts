import type { ImportLayout, ImportPreview } from '../../api/types';
import type { SheetOption } from '../Common/OptionSheet';

const NO_INDEX = -1;
const NONE_OPTION = { value: NO_INDEX, label: 'None' };

/** One choice about how the file is read. */
export interface ImportSetting {
  label: string;
  options: SheetOption<number>[];
  value: number;
  /** The layout to request once `index` is chosen. The server suggests the indexes it omits. */
  getLayout: (index: number) => ImportLayout;
}

export function getImportSettings(preview: ImportPreview): ImportSetting[] {
  const layout = {
    sheetIndex: preview.sheetIndex,
    headerRowIndex: preview.headerRowIndex ?? NO_INDEX,
    titleColumnIndex: preview.titleColumnIndex,
    descriptionColumnIndex: preview.descriptionColumnIndex ?? NO_INDEX,
    categoryColumnIndex: preview.categoryColumnIndex ?? NO_INDEX,
  };
  const rowOptions = preview.rows.map(({ index, text }) => ({
    value: index,
    label: `Row ${index + 1}`,
    description: text,
  }));
  const columnOptions = preview.columns.map(({ index, letter, header, sample }) => ({
    value: index,
    label: header ? `${letter} · ${header}` : `Column ${letter}`,
    description: sample,
  }));

  const settings: ImportSetting[] = [
    {
      label: 'Sheet',
      options: preview.sheets.map((name, index) => ({ value: index, label: name })),
      value: layout.sheetIndex,
      getLayout: (sheetIndex) => ({ sheetIndex }),
    },
    {
      label: 'Header',
      options: [NONE_OPTION, ...rowOptions],
      value: layout.headerRowIndex,
      getLayout: (headerRowIndex) => ({ sheetIndex: layout.sheetIndex, headerRowIndex }),
    },
    {
      label: 'Title',
      options: columnOptions,
      value: layout.titleColumnIndex,
      getLayout: (titleColumnIndex) => ({ ...layout, titleColumnIndex }),
    },
    {
      label: 'Description',
      options: columnOptions.length > 1 ? [NONE_OPTION, ...columnOptions] : [],
      value: layout.descriptionColumnIndex,
      getLayout: (descriptionColumnIndex) => ({ ...layout, descriptionColumnIndex }),
    },
    {
      label: 'Category',
      options: columnOptions.length > 1 ? [NONE_OPTION, ...columnOptions] : [],
      value: layout.categoryColumnIndex,
      getLayout: (categoryColumnIndex) => ({ ...layout, categoryColumnIndex }),
    },
  ];
  return settings.filter((setting) => setting.options.length > 1);
}
