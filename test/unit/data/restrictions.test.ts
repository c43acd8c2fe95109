import { RIDERS, Sketch, spots, TRUCKS } from './fixtures';

const oneway = 'yes';

describe('turn bans', () => {
  const crossroads = (east = {}) =>
    new Sketch()
      .way('0,-200 0,0')
      .way('0,0 -200,0')
      .way('0,0 0,200')
      .way('200,0 0,0', east);

  test('a ban stands on the approach, facing the junction', async () => {
    const hazards = await crossroads()
      .relation(
        { from: 1, via: '0,0', to: 2 },
        { 'restriction:hgv:conditional': 'no_left_turn @ (06:00-22:00)' },
      )
      .hazards();
    expect(spots(hazards)).toEqual(['0,-15 0°']);
    expect(hazards).toMatchObject([
      { subtype: 'no_left_turn', appliesTo: TRUCKS, hours: '06:00-22:00' },
    ]);
  });

  test.each([
    [{}, ['no_left_turn', 'no_right_turn']],
    [{ oneway }, ['no_left_turn']],
  ])(
    '"only straight on" bans the other exits that can be driven',
    async (east, banned) => {
      const hazards = await crossroads(east)
        .relation(
          { from: 1, via: '0,0', to: 3 },
          { restriction: 'only_straight_on' },
        )
        .hazards();
      expect(hazards.map(hazard => hazard.subtype).sort()).toEqual(banned);
    },
  );

  test('a U-turn through a median is banned where it starts', async () => {
    const hazards = await new Sketch()
      .way('0,-200 0,0', { oneway })
      .way('0,0 -12,0')
      .way('-12,0 -12,-200', { oneway })
      .relation({ from: 1, via: 2, to: 3 }, { restriction: 'no_u_turn' })
      .hazards();
    expect(spots(hazards)).toEqual(['0,-15 0°']);
    expect(hazards).toMatchObject([{ subtype: 'no_u_turn', appliesTo: [] }]);
  });

  test.each([1, 99])(
    'a ban whose approach is unclear or missing is counted',
    async from => {
      const { hazards, omissions } = await new Sketch()
        .way('0,-200 0,0 0,200')
        .way('0,0 -200,0')
        .relation({ from, via: '0,0', to: 2 }, { restriction: 'no_left_turn' })
        .build();
      expect(hazards).toEqual([]);
      expect(omissions).toMatchObject([{ count: 1, example: 'relation 3' }]);
    },
  );
});

describe('restrictions on ways', () => {
  const run = tags =>
    new Sketch()
      .way('-200,0 0,0')
      .way('0,0 100,0', tags)
      .way('200,0 100,0', tags)
      .way('200,0 300,0', tags)
      .way('300,0 500,0');

  test.each([
    { maxheight: '3.5' },
    { hgv: 'no' },
    { motorcycle: 'no' },
    { overtaking: 'no' },
  ])('a run of %j has one sign at each end', async tags => {
    const map = run(tags).way('100,0 100,80', { highway: 'residential' });
    expect(spots(await map.hazards())).toEqual(['10,0 90°', '290,0 270°']);
  });

  test('a main road that joins the run gets signs of its own', async () => {
    const map = run({ maxheight: '3.5' }).way('100,0 100,200');
    expect(spots(await map.hazards())).toEqual([
      '10,0 90°',
      '110,0 90°',
      '290,0 270°',
      '90,0 270°',
    ]);
  });

  test('a lower limit within a run is signed, and a higher one is not', async () => {
    const hazards = await new Sketch()
      .way('0,0 100,0', { oneway, maxheight: '4' })
      .way('100,0 200,0', { oneway, maxheight: '3' })
      .way('200,0 300,0', { oneway, maxheight: '4' })
      .hazards();
    expect(spots(hazards)).toEqual(['10,0 90°', '110,0 90°']);
  });

  test('a bar mapped as both node and way is one sign, but each carriageway has its own', async () => {
    const hazards = await new Sketch()
      .node('0,0', { barrier: 'height_restrictor', maxheight: '3' })
      .way('0,0 100,0', { oneway, maxheight: '3' })
      .way('0,8 100,8', { oneway, maxheight: '3' })
      .hazards();
    expect(spots(hazards)).toEqual(['0,0 90°', '10,8 90°']);
  });

  test('an id outlasts a corrected figure and a split way', async () => {
    const [before] = await new Sketch()
      .way('0,0 50,0 99,0', { oneway, maxheight: '3' })
      .hazards();
    const tags = { oneway, maxheight: '3.2' };
    const after = await new Sketch()
      .way('0,0 50,0', tags)
      .way('50,0 99,0', tags)
      .hazards();
    expect(after).toMatchObject([{ id: before.id, restrictHeightM: 3.2 }]);
  });

  test.each([{}, { motorcycle: 'no' }])(
    'an expressway is signed once, at its ramp from %j',
    async street => {
      const hazards = await new Sketch()
        .way('-200,0 0,0 400,-20', { oneway, ...street })
        .way('0,0 200,0', { highway: 'motorway_link', oneway })
        .way('-200,30 200,0 900,0', { highway: 'motorway' })
        .hazards();
      expect(spots(hazards)).toEqual(['10,0 90°']);
      expect(hazards).toMatchObject([
        { subtype: 'no_entry', appliesTo: [...RIDERS, 'rudimentary'] },
      ]);
    },
  );

  test.each([
    { motorcycle: 'no' },
    { 'motorcycle:conditional': 'no @ (09:00-16:00)' },
  ])(
    'car lanes with %j and the motorbike lane beside them warn nobody',
    async carLanes => {
      const hazards = await new Sketch()
        .way('-200,0 0,0', { oneway })
        .way('0,0 400,0 800,0', { oneway, ...carLanes })
        .way('0,0 20,-9 400,-9 800,-9', { oneway, motorcar: 'no' })
        .way('400,-200 400,-9 400,0 400,200')
        .hazards();
      expect(hazards).toEqual([]);
    },
  );

  test('nor do car lanes whose side lane is not mapped', async () => {
    const map = new Sketch()
      .way('0,0 100,0', { oneway })
      .way('100,0 400,0', { oneway, motorcycle: 'no' });
    expect(await map.hazards()).toEqual([]);
  });

  test('an alley too narrow for cars has no sign', async () => {
    const map = new Sketch()
      .way('0,0 100,0')
      .way('100,0 100,90', { highway: 'service', motorcar: 'no' });
    expect(await map.hazards()).toEqual([]);
  });
});
