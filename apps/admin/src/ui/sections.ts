import type { Section } from '@skingrade/contract/admin';

export const SECTION_PAGES: Record<Section, { title: string; path: string }> = {
  actives: { title: 'Actives', path: '/actives' },
  markers: { title: 'Markers', path: '/markers' },
  ingredientGroups: { title: 'Ingredient groups', path: '/groups' },
  exchangeRates: { title: 'Exchange rates', path: '/rates' },
};

/** Where an entry is edited. All the rates share one form. */
export function editorPath(section: Section, key: string): string {
  const { path } = SECTION_PAGES[section];
  return section === 'exchangeRates' || key === '' ? path : `${path}/${encodeURIComponent(key)}/edit`;
}
