import '@fontsource-variable/figtree';
import '@fontsource-variable/newsreader';
import '@mantine/core/styles.css';
import { MantineProvider, Title } from '@mantine/core';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { theme, themeVariables } from './ui/theme';

const root = document.getElementById('root');
if (!root) throw new Error('The page has no root element.');

createRoot(root).render(
  <StrictMode>
    <MantineProvider theme={theme} cssVariablesResolver={themeVariables} defaultColorScheme="auto">
      <Title>SkinGrade curation</Title>
    </MantineProvider>
  </StrictMode>,
);
