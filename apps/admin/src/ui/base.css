body {
  background: var(--ground);
}

/* Keeps a focused control clear of the sticky header and save bar. */
html {
  scroll-padding-block: 5rem 8rem;
}

:is(h1, main):focus {
  outline: none;
}

.mantine-Title-root {
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}

.mantine-Paper-root {
  --paper-border-color: var(--line) !important;
}

:root .mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--field-line);
  --input-bd-focus: var(--accent);
}

.mantine-Input-input:focus {
  outline: 1px solid var(--input-bd);
}

.mantine-Input-input[readonly] {
  border-color: var(--line);
  background: var(--plain-wash);
}

.mantine-Input-input[data-error] {
  color: var(--mantine-color-text);
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
  font-weight: 600;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: 0.8125rem;
  line-height: 1.35;
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--field-line);
}

:is(.mantine-Checkbox-icon, .mantine-Radio-icon) {
  color: var(--on-accent);
}

.mantine-Table-table {
  --table-border-color: var(--line) !important;
  font-variant-numeric: tabular-nums;
}

.mantine-Table-thead th {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.mantine-Modal-title {
  font: 500 1.5rem/1.25 var(--mantine-font-family-headings);
}

.mantine-Pagination-control[data-active] {
  color: var(--on-accent);
}

.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration-color: var(--field-line);
  text-underline-offset: 0.2em;
  overflow-wrap: break-word;
}

.row-link:hover {
  color: var(--accent);
}

.save-bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding-block: 0.875rem;
  border-top: 1px solid var(--line);
  background: var(--ground);
}

.skip-link {
  position: absolute;
  z-index: 300;
  top: 0.5rem;
  left: 0.5rem;
}

.skip-link:not(:focus) {
  transform: translateY(-200%);
}

.field-change {
  display: flex;
  flex-wrap: wrap;
  gap: 0.125rem 1rem;
}

.field-change dt {
  flex: 0 0 11rem;
}

.field-change dd {
  display: flex;
  flex: 1 1 14rem;
  flex-wrap: wrap;
  gap: 0.25rem;
  overflow-wrap: anywhere;
}

.field-change :is(del, ins) {
  padding-inline: 0.375rem;
  border-radius: 0.25rem;
}

.field-change del {
  background: var(--bad-wash);
  color: var(--bad);
}

.field-change ins {
  background: var(--good-wash);
  color: var(--good);
  text-decoration: none;
}

.mantine-Fieldset-root {
  border-color: var(--line);
  background: none;
}

.mantine-Fieldset-legend {
  padding-inline: 0.375rem;
  color: var(--muted);
  font-weight: 600;
}

.nav-link {
  border-radius: var(--mantine-radius-md);
  font-weight: 500;
}

.shell :is(.mantine-AppShell-header, .mantine-AppShell-navbar) {
  border-color: var(--line);
  background: var(--ground);
}

.shell .mantine-AppShell-navbar {
  overflow-y: auto;
}

/* What the narrow layout moves off screen or covers must not take the focus. */
@media (width < 48em) {
  .shell .mantine-AppShell-navbar:not([data-opened]),
  .shell .mantine-AppShell-navbar[data-opened] + main {
    visibility: hidden;
  }
}

@media (width < 30em) {
  .mantine-Table-table {
    --table-horizontal-spacing: 0.625rem !important;
  }

  .row-link {
    display: inline-block;
    min-width: 6.25rem;
  }

  .row-link,
  .mantine-Table-td [data-line-clamp] {
    overflow-wrap: anywhere;
  }
}

@media (width < 62em) {
  .wrapping-table thead {
    display: none;
  }

  .wrapping-table tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.375rem 0.75rem;
    padding: 0.75rem 1rem;
  }

  .wrapping-table td {
    padding: 0;
    overflow-wrap: anywhere;
  }

  .wrapping-table td[data-whole] {
    flex-basis: 100%;
  }
}

.file-input {
  height: auto;
  padding: 1.25rem;
  border-style: dashed;
  cursor: pointer;
  line-height: 1.5;
}

.file-input::file-selector-button {
  margin-right: 1rem;
  padding: 0.5rem 1rem;
  border: 0;
  border-radius: var(--mantine-radius-md);
  background: var(--accent-wash);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
}
