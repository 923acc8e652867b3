import type {Skill} from 'data/api/generated';

export interface SamplePlayer {
  email: string;
  displayName: string;
  skill: Skill;
  /** The name of a venue in venues.csv. */
  homeVenueName: string;
  /** The probability of making a pot, which sets the size of the breaks. */
  potRate: number;
}

export const SAMPLE_PLAYERS: SamplePlayer[] = [
  {
    email: 'alex@example.com',
    displayName: 'Alex',
    skill: 'club',
    homeVenueName: 'Riverside Snooker Club',
    potRate: 0.7,
  },
  {
    email: 'jo@example.com',
    displayName: 'Jo',
    skill: 'club',
    homeVenueName: 'Riverside Snooker Club',
    potRate: 0.66,
  },
  {
    email: 'sam@example.com',
    displayName: 'Sam R',
    skill: 'club',
    homeVenueName: 'Riverside Snooker Club',
    potRate: 0.66,
  },
  {
    email: 'mika@example.com',
    displayName: 'Mika K',
    skill: 'advanced',
    homeVenueName: 'The Cue Room',
    potRate: 0.76,
  },
  {
    email: 'priya@example.com',
    displayName: "Priya O'Neil",
    skill: 'beginner',
    homeVenueName: 'Northfield Institute',
    potRate: 0.5,
  },
];
