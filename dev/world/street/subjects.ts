import { createEllipse, type Shape } from '@/dev/world/street/shapes'

const SHADOW_COLOR = 'rgba(40,32,24,0.25)'
const SKIN_COLOR = '#dda882'
const GLASS_COLOR = '#26333b'
const TYRE_COLOR = '#1b1a1b'

export const PEDESTRIAN_SHAPES: readonly Shape[] = [
  createEllipse(SHADOW_COLOR, [181, 448], [36, 7]),
  // Legs and shoes
  { fill: '#2c3446', path: 'M179 338h24l-2 52-4 46h-13l-1-46Z' },
  { fill: '#3a455c', path: 'M157 338h26l-5 54-2 50h-14l-3-50Z' },
  { fill: '#2a211d', path: 'M183 434h14l4 9q-9 4-19 0ZM162 440h14l1 9q-10 4-20 0Z' },
  // Hands, neck, face and hair
  createEllipse(SKIN_COLOR, [147, 351], [5, 8]),
  createEllipse(SKIN_COLOR, [213, 349], [5, 8]),
  { fill: '#c68f6b', path: 'M174 248h12v18h-12Z' },
  createEllipse(SKIN_COLOR, [180, 240], [12, 15]),
  { fill: '#3b2a22', path: 'M167 241q-3-19 13-19t13 19q-2-9-7-10q-8 4-15 2q-3 2-4 8Z' },
  createEllipse('#3b2a22', [175.5, 240], [1.3, 1.3]),
  createEllipse('#3b2a22', [184.5, 240], [1.3, 1.3]),
  { fill: '#a5604c', path: 'M176 247q4 2 8 0q-4 5-8 0Z' },
  // Sleeves, jacket and shirt
  {
    fill: '#933322',
    path: 'M158 263q-9 3-11 16l-5 32v34h10l2-33 6-22ZM202 263q9 3 11 16l5 31v33h-10l-2-32-6-21Z',
  },
  { fill: '#ab3d29', path: 'M172 258l-16 6 2 42-3 39h50l-3-39 2-42-16-6Z' },
  { fill: '#f4ece1', path: 'M173 259q7 7 14 0l-1 83h-12Z' },
  { fill: '#7f2b1c', path: 'M173 257l-7 7 8 22ZM187 257l7 7-8 22Z' },
]

export const BUS_SHAPES: readonly Shape[] = [
  { fill: 'rgba(30,26,24,0.7)', path: 'M20 442l190 16 138-72-120-28Z' },
  createEllipse(TYRE_COLOR, [72, 414], [20, 28]),
  // Side, front and bumper
  { fill: '#9c2a1e', path: 'M190 118l146 76q6 3 6 12v158l-140 62Z' },
  { fill: '#c53726', path: 'M24 158q0-26 24-28l136-13q24 8 24 24v286l-186-14Z' },
  { fill: '#2a2627', path: 'M21 400l187 12 134-54v8l-134 66-187-15Z' },
  // Roof and waist trim. Without them the model's score falls to its threshold on some backdrops.
  { fill: '#f4ece1', path: 'M27 144q5-13 21-14l136-13q6 0 10 3l143 74 3 6-134-66q-8-4-20-3Z' },
  { fill: '#f4ece1', path: 'M23 349l185 10 134-41v3l-134 43-185-10Z' },
  // Front glazing, reflections and wipers
  {
    fill: GLASS_COLOR,
    path: 'M33 164q0-15 14-16l66-5v64l-80 3ZM117 143l68-6q13 0 13 14v53l-81 3Z',
  },
  { fill: GLASS_COLOR, path: 'M31 264h168v86q-86 6-168-8Z' },
  {
    fill: '#5d7784',
    path: 'M38 154l40-4-26 54H38ZM124 148l42-4-28 57h-14ZM36 269h56l-34 68-22-2ZM120 269h36l-30 74h-6Z',
  },
  { fill: TYRE_COLOR, path: 'M112 264h4v87h-4ZM56 344l44-34 2 2-42 33ZM172 350l-44-38 2-2 46 40Z' },
  // Destination display
  { fill: TYRE_COLOR, path: 'M46 221l138-4v37l-138 1Z' },
  {
    fill: '#f3c84f',
    path: 'M54 229l72-2v7l-72 2ZM54 241l54-1v7l-54 1ZM141 225h15v4l-8 19h-5l8-19h-10ZM161 224h15v24h-15v-4h10v-6h-8v-4h8v-6h-10Z',
  },
  // Grille, lamps and number plate
  { fill: TYRE_COLOR, path: 'M74 364l78 4v5l-78-4ZM74 373l78 4v5l-78-4ZM74 382l78 4v5l-78-4Z' },
  createEllipse('#f6f1e2', [39, 376], [8, 8]),
  createEllipse('#f6f1e2', [57, 379], [6, 6]),
  createEllipse('#f6f1e2', [189, 386], [9, 9]),
  createEllipse('#f6f1e2', [169, 386], [6, 6]),
  { fill: '#f6f1e2', path: 'M90 406l46 3v11l-46-3Z' },
  // Side windows and advertisement
  {
    fill: GLASS_COLOR,
    path: 'M215 146l32 15v56l-32-9ZM252 164l27 13v49l-27-7ZM284 179l24 12v43l-24-6ZM312 193l24 12v37l-24-6Z',
  },
  {
    fill: GLASS_COLOR,
    path: 'M215 266l26 2v128l-26 12ZM248 269l31 2v53l-31 8ZM284 271l24 2v44l-24 6ZM312 273l24 2v35l-24 6Z',
  },
  { fill: '#f4ece1', path: 'M222 222l108 27v16l-108-11Z' },
  // Wheels and mirrors
  createEllipse(TYRE_COLOR, [262, 400], [16, 32]),
  createEllipse('#a9adb0', [266, 400], [7, 17]),
  createEllipse(TYRE_COLOR, [321, 374], [11, 23]),
  createEllipse('#a9adb0', [324, 374], [5, 12]),
  { fill: TYRE_COLOR, path: 'M9 272h16v3h-6v27H9ZM204 270h16v32h-11v-29h-5Z' },
]
