import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useModalOverlay } from './OverlayBackground';
import { Touchable } from './Touchable';
import { useBackHandler } from './useBackHandler';
import { usePaperMotionTheme } from './usePaperMotionTheme';
import { colors, radii, sizes, spacing } from '../../theme';

const ANCHOR_ICONS = {
  header: { icon: 'more-horizontal' },
  row: { icon: 'more-vertical', size: 20, color: 'secondaryText' },
} as const;

interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface OverflowMenuProps {
  /** The accessible name of the button that opens the menu. */
  label: string;
  placement: keyof typeof ANCHOR_ICONS;
  /** `false` entries are skipped, so items can be conditional. */
  items: readonly (MenuItem | false)[];
}

export function OverflowMenu({ label, placement, items }: OverflowMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <IconButton {...ANCHOR_ICONS[placement]} label={label} onPress={openMenu} />
      {/* Mounted only while open: every Paper Menu subscribes to the keyboard and animates. */}
      {isOpen && (
        <View style={styles.anchorFrame}>
          <OpenMenu
            label={label}
            items={items.filter((item) => item !== false)}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

interface OpenMenuProps {
  label: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

function OpenMenu({ label: menuLabel, items, onClose }: OpenMenuProps): ReactElement {
  const insets = useSafeAreaInsets();
  const theme = usePaperMotionTheme();
  useModalOverlay(`${menuLabel}, menu`);
  // Paper's own handler lets Back through to the navigator.
  useBackHandler(onClose);

  return (
    <Menu
      visible
      theme={theme}
      anchor={<View style={styles.anchor} />}
      statusBarHeight={0}
      onDismiss={onClose}
      // Paper fits the menu to the window, which extends under Android's navigation buttons.
      style={{ paddingBottom: insets.bottom }}
      contentStyle={styles.menu}
    >
      <View role="menu">
        {items.map(({ label, icon, onPress, isDestructive }) => (
          <Touchable
            key={label}
            role="menuitem"
            aria-label={label}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={styles.item}
          >
            <Icon name={icon} size={18} color={isDestructive ? 'error' : 'link'} />
            <AppText color={isDestructive ? 'error' : 'text'} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  anchorFrame: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // Paper waits until the anchor has a size.
  anchor: { height: 1 },
  menu: {
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.raisedCard,
    borderRadius: radii.card,
    backgroundColor: colors.panel,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: 200,
    maxWidth: 288,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
});
