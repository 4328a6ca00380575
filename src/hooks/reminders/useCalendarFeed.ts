import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { hasApiErrorCode } from '@/api/ApiError';
import type { Feed, FeedOptions } from '@/api/generated';
import { useAppServices, useUserServices } from '@/context/ServicesContext';

export interface CalendarFeed {
  /** Undefined until it has loaded, and null while it is off. */
  feed: Feed | null | undefined;
  loadError: Error | null;
  /** Known only for a feed that was created on this screen, since the server keeps a hash. */
  url: string | null;
  reload(): Promise<unknown>;
  createFeed(options: FeedOptions): Promise<void>;
  updateFeed(options: FeedOptions): Promise<void>;
  deleteFeed(): Promise<void>;
  openInCalendarApp(url: string): Promise<void>;
}

export function useCalendarFeed(): CalendarFeed {
  const { links } = useAppServices().platform;
  const { userId, serverReminders } = useUserServices();
  const queryClient = useQueryClient();
  const [created, setCreated] = useState<{ url: string; createdAt: string }>();
  const queryKey = ['calendarFeed', userId];
  const {
    data: feed,
    error,
    refetch,
  } = useQuery({ queryKey, queryFn: serverReminders.getFeed, gcTime: 0, retry: false });

  /** A failed request may have taken effect, and another phone may have changed the feed. */
  function reloadAndRethrow(cause: unknown): never {
    void refetch();
    throw cause;
  }

  return {
    feed,
    loadError: error,
    url: created && created.createdAt === feed?.createdAt ? created.url : null,
    reload: refetch,
    async createFeed(options) {
      const response = await serverReminders.createFeed(options).catch(reloadAndRethrow);
      setCreated({ url: response.url, createdAt: response.feed.createdAt });
      queryClient.setQueryData(queryKey, response.feed);
    },
    async updateFeed(options) {
      try {
        await serverReminders.updateFeed(options);
        queryClient.setQueryData(queryKey, { ...feed, ...options });
      } catch (cause) {
        if (!hasApiErrorCode(cause, 'not_found')) reloadAndRethrow(cause);
        queryClient.setQueryData(queryKey, null);
      }
    },
    async deleteFeed() {
      await serverReminders.deleteFeed().catch(reloadAndRethrow);
      queryClient.setQueryData(queryKey, null);
    },
    openInCalendarApp: (url) => links.openUrl(url.replace(/^https?:/, 'webcal:')),
  };
}
