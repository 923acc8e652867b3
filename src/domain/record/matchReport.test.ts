import {buildActiveMatch, buildFrame} from '../../../dev/testing/shotNotation';
import {createMatchReport, getLargestLeads, listLeads} from './matchReport';

function getStatistics(notation: string) {
  return createMatchReport(buildActiveMatch(notation)).statistics;
}

describe('createMatchReport', () => {
  it('omits a frame that was started without a shot', () => {
    expect(
      createMatchReport(buildActiveMatch('1 WIN_A |')).frames,
    ).toHaveLength(1);
  });

  it("lists both players' significant breaks in playing order", () => {
    const {breaks} = createMatchReport(buildActiveMatch('1 - 1 5 - 1 7 - 1 -'));

    expect(breaks).toMatchObject([
      {player: 'opponent', points: 6},
      {player: 'owner', points: 8},
    ]);
  });

  it('totals the frame scores, penalties included', () => {
    expect(getStatistics('1 7 - F5 WIN_A | - 1').owner.totalPoints).toBe(14);
  });

  it('averages only the visits that scored', () => {
    expect(getStatistics('1 7 - - - - 1 -').owner.averageBreak).toBe(4.5);
  });

  it('gives an average of 0 to a player who never scored', () => {
    expect(getStatistics('1 7 -').opponent.averageBreak).toBe(0);
  });

  it('counts a foul against the player who committed it', () => {
    expect(getStatistics('F4 AGAIN F4 F7')).toMatchObject({
      owner: {foulCount: 2},
      opponent: {foulCount: 1},
    });
  });
});

describe('listLeads', () => {
  it("follows the owner's lead through each change of score", () => {
    expect(listLeads(buildFrame('1 - 1 7 - - F4'))).toEqual([0, 1, 0, -7, -3]);
  });

  it('starts at the handicap', () => {
    const frame = buildFrame('1', {
      handicapPlayer: 'opponent',
      handicapPoints: 14,
    });

    expect(listLeads(frame)).toEqual([-14, -13]);
  });
});

describe('getLargestLeads', () => {
  it('finds the largest lead of each player', () => {
    expect(getLargestLeads([0, 9, -7, 3])).toEqual({owner: 9, opponent: 7});
  });

  it('gives 0 to a player who never led', () => {
    expect(getLargestLeads([0, 1, 8]).opponent).toBe(0);
  });
});
