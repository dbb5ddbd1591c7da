import { WeatherAttribution } from '@/components/remarks/weather-attribution'
import { Badge } from '@/components/ui/badge'
import type { Remark } from '@/db/remarks'
import type { ReactElement } from 'react'

/** The source if it is the watch, the engine if one was chosen, and the weather's provider. */
export function RemarkBadges({ remark }: { remark: Remark }): ReactElement {
  const isFromWatch = remark.source === 'watch'
  const showsEngine = isFromWatch || remark.kind === 'answer' || remark.kind === 'status'
  return (
    <>
      {isFromWatch ? <Badge label="Watch" /> : null}
      {showsEngine ? <Badge label={remark.engine === 'generated' ? 'Generated' : 'Rules'} /> : null}
      {remark.hasWeather ? <WeatherAttribution /> : null}
    </>
  )
}
