import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg'

export const ARTWORK_WIDTH = 200
export const ARTWORK_HEIGHT = 170
export const EYE_CENTER_Y = 100

const INK = '#3A2420'
const EYE_CENTERS_X = [82, 118]

/** Each part is a full-size SVG of its own, so that a native view transform can animate it. */
function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`} style={StyleSheet.absoluteFill}>
      <G strokeLinejoin="round" strokeLinecap="round">
        {children}
      </G>
    </Svg>
  )
}

export function Mantle(): ReactElement {
  return (
    <Layer>
      <Path
        d="M26 68Q100 40 174 68Q166 102 178 120Q100 150 22 120Q34 102 26 68Z"
        fill="#7C3A33"
        stroke={INK}
        strokeWidth={3}
      />
    </Layer>
  )
}

export function Face({ isMouthOpen }: { isMouthOpen: boolean }): ReactElement {
  return (
    <Layer>
      <Ellipse cx={100} cy={107} rx={54} ry={38} fill="#FBE3D0" stroke={INK} strokeWidth={2.6} />
      <Ellipse cx={62} cy={115} rx={7} ry={4} fill="#F3A58F" />
      <Ellipse cx={138} cy={115} rx={7} ry={4} fill="#F3A58F" />
      {EYE_CENTERS_X.map((centerX) => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={99}
          r={14}
          fill="#FFF"
          stroke={INK}
          strokeWidth={2.6}
        />
      ))}
      <Path d="M96 97q4-3 8 0" fill="none" stroke={INK} strokeWidth={2.6} />
      {isMouthOpen ? (
        <Ellipse cx={100} cy={117} rx={6} ry={5} fill={INK} />
      ) : (
        <Path d="M93 116q7 6 14 0" fill="none" stroke={INK} strokeWidth={2.4} />
      )}
    </Layer>
  )
}

export function Pupils({ radius }: { radius: number }): ReactElement {
  return (
    <Layer>
      {EYE_CENTERS_X.map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX + 1.5} cy={EYE_CENTER_Y} r={radius} fill={INK} />
          <Circle cx={centerX + 3.4} cy={EYE_CENTER_Y - 2} r={1.6} fill="#FFF" />
        </G>
      ))}
    </Layer>
  )
}

export function LowerShell(): ReactElement {
  return (
    <Layer>
      <Ellipse cx={100} cy={163} rx={58} ry={5} fill="#000" opacity={0.1} />
      <Path
        d="M16 117Q100 136 184 117Q176 160 100 161Q24 160 16 117Z"
        fill="#E8846B"
        stroke={INK}
        strokeWidth={3}
      />
      <Path
        d="M42 130l12 17M70 134l6 19M100 135v19M130 134l-6 19M158 130l-12 17"
        stroke="#B8553F"
        strokeWidth={2.4}
      />
    </Layer>
  )
}

const UPPER_SHELL_OUTLINE =
  'M16.8 86.4A19 19 0 0 1 28.4 60.5A19 19 0 0 1 51.7 40.4A19 19 0 0 1 83 29.4A19 19 0 0 1 117 29.4A19 19 0 0 1 148.3 40.4A19 19 0 0 1 171.6 60.5A19 19 0 0 1 183.2 86.4'
const UPPER_SHELL_RIBS =
  'M28.4 60.5L54.4 73.4M51.7 40.4L83.6 77.1M83 29.4L94.2 73.4M117 29.4L105.8 73.4M148.3 40.4L116.4 77.1M171.6 60.5L145.6 73.4'

export function UpperShell({ isClosed }: { isClosed: boolean }): ReactElement {
  const outline = `${UPPER_SHELL_OUTLINE}Q100 ${isClosed ? 104 : 70} 16.8 86.4Z`
  return (
    <Layer>
      <Path d={outline} fill="#F4A088" />
      <Path d={UPPER_SHELL_RIBS} stroke="#C9654D" strokeWidth={2.4} />
      <Path d={outline} fill="none" stroke={INK} strokeWidth={3} />
      <Circle cx={152} cy={52} r={9.5} fill="#FFFDF8" stroke={INK} strokeWidth={2.4} />
      <Path d="M147.5 51a5 5 0 0 1 4-4" stroke="#C9D8DA" strokeWidth={2} fill="none" />
    </Layer>
  )
}
