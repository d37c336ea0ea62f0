import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/design';
import type { TestKind } from '@/lib/hardwareTests/testResult';

export const TEST_GROUPS = { screen: 'Screen and touch', other: 'Other hardware' } as const;

interface TestGuide {
  /** The tests of the `screen` group cover the whole panel. */
  group: keyof typeof TEST_GROUPS;
  icon: IconName;
  tone: Tone;
  purpose: string;
  steps: string[];
  /** Yes means Pass. */
  question: string;
  /** What counts as a fault. */
  faults: string;
}

export const TEST_GUIDES: Record<TestKind, TestGuide> = {
  colour: {
    group: 'screen',
    icon: 'palette-outline',
    tone: 'display',
    purpose: 'Finds burn-in and uneven colour',
    steps: [
      'Wipe the screen, and turn off Night Light or any colour filter.',
      'Six colours fill the screen at full brightness. Look over each one.',
      'Tap anywhere for the next colour.',
    ],
    question: 'Was every colour clean and even?',
    faults: 'Ghost images, lines, blotches or dots of another colour are faults.',
  },
  pixel: {
    group: 'screen',
    icon: 'dots-grid',
    tone: 'ram',
    purpose: 'Finds dead and stuck pixels',
    steps: [
      'Wipe the screen: dust looks like a dead pixel.',
      'Follow the band as it moves slowly down, on black and then on white. Nothing flashes.',
      'Tap anywhere to pause for a closer look.',
    ],
    question: 'Did every pixel change with the band?',
    faults: 'A dot that stays dark, lit or coloured is a dead or stuck pixel.',
  },
  backlight: {
    group: 'screen',
    icon: 'brightness-6',
    tone: 'temps',
    purpose: 'Checks the whole brightness range',
    steps: [
      'The screen turns white at full brightness.',
      'Watch it dim almost to dark and brighten again. Your own brightness setting isn’t changed.',
    ],
    question: 'Did it dim and brighten evenly?',
    faults: 'Flicker, dark patches or no change at all are faults.',
  },
  touch_grid: {
    group: 'screen',
    icon: 'gesture-swipe',
    tone: 'cpu',
    purpose: 'Finds areas that ignore your finger',
    steps: [
      'Drag a finger slowly over the grid until every cell is green.',
      'Move towards the edges, not in from them, so that Android doesn’t take it for a gesture.',
      'If a cell won’t fill, lift your finger and choose Finish.',
    ],
    question: 'Did the whole screen respond?',
    faults: 'A cell that won’t fill, or fills by itself, is a fault.',
  },
  multi_touch: {
    group: 'screen',
    icon: 'gesture-two-double-tap',
    tone: 'system',
    purpose: 'Counts the fingers that the screen tracks',
    steps: [
      'Add fingers to the screen one at a time, and move them about.',
      'If three fingers take a screenshot, turn that gesture off in the phone’s settings first.',
      'Lift them all and choose Finish.',
    ],
    question: 'Did a ring follow every finger?',
    faults: 'Most phones track 5 to 10. Rings that jump or appear by themselves are faults.',
  },
  vibration: {
    group: 'other',
    icon: 'vibrate',
    tone: 'network',
    purpose: 'Checks the vibration motor',
    steps: ['Hold the phone in your hand.', 'Feel for two short pulses and a long one.'],
    question: 'Did you feel all three pulses?',
    faults: 'A weak pulse, a rattle or no movement is a fault.',
  },
  flashlight: {
    group: 'other',
    icon: 'flashlight',
    tone: 'storage',
    purpose: 'Checks the light beside the rear camera',
    steps: [
      'Point the back of the phone away from anyone’s eyes.',
      'Allow camera access if asked. The light is part of the camera; no picture is taken.',
      'Switch the light off and on again.',
    ],
    question: 'Did the light switch on and off?',
    faults: 'A dim or flickering light, or none at all, is a fault.',
  },
  charging: {
    group: 'other',
    icon: 'power-plug-outline',
    tone: 'battery',
    purpose: 'Checks the port, the cable and the charger',
    steps: [
      'Start with the phone unplugged, then connect a charger.',
      'Move the plug gently to see whether the connection holds.',
    ],
    question: 'Did the phone charge steadily?',
    faults: 'A connection that drops, or a charger that isn’t detected, is a fault.',
  },
};
