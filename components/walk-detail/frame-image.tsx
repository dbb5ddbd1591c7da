import { mergeClassNames } from '@/components/ui/class-names'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import { useQuery } from '@tanstack/react-query'
import { Image } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

/** A crop drops more of the top, which is mostly sky, than of the ground ahead. */
const CROP_POSITION = { left: '50%', top: '70%' } as const

interface FrameImageProps {
  imagePath: string
  /** `fullScreen` shows the whole image; the others crop it to fill the view. */
  variant: 'thumbnail' | 'card' | 'fullScreen'
  className: string
}

/** A stored frame, or a placeholder when its file is missing or cannot be decoded. */
export function FrameImage({ imagePath, variant, className }: FrameImageProps): ReactElement {
  const { frameStore } = useRuntime().services
  const [undecodablePath, setUndecodablePath] = useState<string>()
  const { data: uri, isError } = useQuery({
    queryKey: ['frameImageUri', imagePath],
    queryFn: () => frameStore.resolveImageUri(imagePath),
    gcTime: 0,
  })
  const isMissing = uri === null || isError || undecodablePath === imagePath
  return (
    <View
      className={mergeClassNames(
        'pointer-events-none items-center justify-center gap-1 overflow-hidden',
        variant !== 'fullScreen' && 'bg-muted',
        className
      )}>
      {isMissing ? <Icon as={ImageOff} color="muted-foreground" /> : null}
      {isMissing && variant !== 'thumbnail' ? <Text variant="caption">Image missing</Text> : null}
      {uri && !isMissing ? (
        <Image
          source={{ uri }}
          accessibilityLabel={variant === 'thumbnail' ? '' : 'Camera frame'}
          // The default disk cache would keep copies of deleted frames.
          cachePolicy="memory"
          recyclingKey={imagePath}
          contentFit={variant === 'fullScreen' ? 'contain' : 'cover'}
          contentPosition={variant === 'fullScreen' ? 'center' : CROP_POSITION}
          onError={() => setUndecodablePath(imagePath)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}
