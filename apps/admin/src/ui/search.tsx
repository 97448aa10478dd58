import { TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

/** A list's search text and page, kept in the address so that Back and reload return to them. */
export function useListing() {
  const [params, setParams] = useSearchParams();
  const [text, setText] = useState(params.get('q') ?? '');
  const [settled] = useDebouncedValue(text.trim(), 200);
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
