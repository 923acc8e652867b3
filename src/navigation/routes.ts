import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PlayerReference, VenueReference} from 'data/api';
import type {Coordinates, Country} from 'domain/geography/types';

export type HomeTabParamList = {
  Play: undefined;
  Record: undefined;
  Venues: undefined;
  Players: undefined;
  Inbox: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Profile: undefined;
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Settings: undefined;
  About: undefined;
  NewMatch: {opponent?: PlayerReference; venue?: VenueReference} | undefined;
  Scoreboard: undefined;
  FrameHistory: undefined;
  MatchSummary: undefined;
  MatchDetail: {matchId: string};
  BreakForm: {breakId: string} | undefined;
  HeadToHead: {opponentKey: string};
  VenuePage: {venueId: string};
  VenueForm: {venueId: string} | {center: Coordinates; country: Country};
  PlayerPage: {playerId: string};
  InviteForm: {recipient: PlayerReference} | {venue: VenueReference};
  Thread: {playerId: string};
  BlockedPlayers: undefined;
  CommunityRules: undefined;
};

export type SceneProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
