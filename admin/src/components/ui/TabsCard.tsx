import { Tabs } from 'radix-ui';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';

import { useUrlFilters } from '@/hooks/useUrlFilters';
import { Card } from './Card';

export interface Tab {
  id: string;
  label: string;
  isUnread?: boolean;
  content: ReactNode;
}

/** The selected tab is the URL parameter `tab`. */
export function TabsCard({ tabs }: { tabs: [Tab, ...Tab[]] }): ReactNode {
  const [searchParams] = useSearchParams();
  const { setFilter } = useUrlFilters();
  const selectedTab = tabs.find(({ id }) => id === searchParams.get('tab')) ?? tabs[0];

  return (
    <Card isFullBleed>
      <Tabs.Root value={selectedTab.id} onValueChange={(tabId) => setFilter('tab', tabId)}>
        <Tabs.List className="flex gap-3 overflow-x-auto border-b px-2">
          {tabs.map(({ id, label, isUnread }) => (
            <Tabs.Trigger
              key={id}
              value={id}
              className="min-h-12 border-b-2 border-transparent px-2 font-semibold whitespace-nowrap text-muted -outline-offset-4 hover:text-foreground aria-selected:border-primary aria-selected:text-primary"
            >
              {label}
              {isUnread && (
                <span
                  role="img"
                  aria-label="(unread)"
                  className="ml-1.5 inline-block size-2 rounded-full bg-danger-button"
                />
              )}
            </Tabs.Trigger>
          ))}
        </Tabs.List>
        {tabs.map(({ id, content }) => (
          <Tabs.Content key={id} value={id} className="rounded-b-2xl -outline-offset-2">
            {content}
          </Tabs.Content>
        ))}
      </Tabs.Root>
    </Card>
  );
}
