import { TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useEffect, useState } from 'react';
import { useLocation, useNavigate, useSearchParams, type NavigateOptions } from 'react-router';

/** For a navigation that follows a save or a deletion, and so has no typing to ask about. */
export const SAVED: NavigateOptions = { state: 'saved' };

const lastSearches = new Map<string, string>();

/** The list that an editor leads back to, with the search and page that it was left on. */
export function useList(path: string, label: string) {
  const navigate = useNavigate();
  const to = path + (lastSearches.get(path) ?? '');
  return { to, label, returnTo: () => navigate(to, SAVED) };
}

/** A list's search text and page, kept in the address so that Back and reload return to them. */
export function useListing() {
  const [params, setParams] = useSearchParams();
  const [text, setText] = useState(params.get('q') ?? '');
  const [settled] = useDebouncedValue(text.trim(), 200);
  const { pathname, search } = useLocation();
  useEffect(() => void lastSearches.set(pathname, search), [pathname, search]);
  const page = Number(params.get('page'));
  return {
    text,
    /** The text once typing has paused. */
    settled,
    page: Number.isInteger(page) && page > 0 ? page : 1,
    search: (q: string) => {
      setText(q);
      setParams(q ? { q } : {}, { replace: true, preventScrollReset: true });
    },
    turnTo: (next: number) => setParams({ ...(text && { q: text }), page: String(next) }),
  };
}

export function SearchBox({ label, listing }: { label: string; listing: ReturnType<typeof useListing> }) {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      maxLength={100}
      maw="26rem"
      value={listing.text}
      onChange={(event) => listing.search(event.currentTarget.value)}
    />
  );
}
