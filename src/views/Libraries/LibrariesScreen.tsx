import type { ReactElement } from 'react';

import { LibraryBrowser } from '../../components/Libraries/LibraryBrowser';

export function LibrariesScreen(): ReactElement {
  return <LibraryBrowser title="Libraries" />;
}
