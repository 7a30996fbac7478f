import { type ReactNode, useState } from 'react';

import type { IconName } from '@/constants/icons';
import { useTranslation } from '@/hooks/useTranslation';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';

export interface MenuAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** `false` entries are skipped, so a caller can write `isAllowed && action`. */
type MenuActions = (MenuAction | false)[];

export function ActionSheet({
  title,
  actions,
  onClose,
}: {
  title?: string;
  actions: MenuActions;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              {...action}
              hasChevron={false}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}

/** The "…" button of a header, with its sheet. It is hidden when there is no action. */
export function ActionMenu({
  actions,
  variant,
}: {
  actions: MenuActions;
  variant?: 'surface';
}): ReactNode {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
