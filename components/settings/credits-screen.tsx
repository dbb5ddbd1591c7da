import { LinkRow } from '@/components/settings/link-row'
import { SettingsPage } from '@/components/settings/settings-page'
import { ListCard } from '@/components/ui/list-row'
import { useOpenUrl } from '@/hooks/use-open-url'
import type { ReactElement } from 'react'

const CREDITS = [
  {
    title: 'Weather data by Open-Meteo.com',
    description: 'CC BY 4.0',
    url: 'https://open-meteo.com/',
  },
  {
    title: 'SSD MobileNet v2 by Google',
    description: 'Object detection · Apache License 2.0',
    url: 'https://github.com/google-coral/edgetpu',
  },
  {
    title: 'Fraunces',
    description: 'Font · SIL Open Font License 1.1',
    url: 'https://github.com/undercasetype/Fraunces',
  },
  {
    title: 'Geist',
    description: 'Font · SIL Open Font License 1.1',
    url: 'https://github.com/vercel/geist-font',
  },
  {
    title: 'JetBrains Mono',
    description: 'Font · SIL Open Font License 1.1',
    url: 'https://github.com/JetBrains/JetBrainsMono',
  },
  { title: 'Lucide', description: 'Icons · ISC License', url: 'https://lucide.dev/' },
]

export function CreditsScreen(): ReactElement {
  const openUrl = useOpenUrl()
  return (
    <SettingsPage title="Credits" introduction="Clamour is built on other people’s open work.">
      <ListCard>
        {CREDITS.map(({ url, ...credit }) => (
          <LinkRow key={url} isExternal onPress={() => openUrl(url)} {...credit} />
        ))}
      </ListCard>
    </SettingsPage>
  )
}
