import { pointAt, Sketch, spots } from './fixtures';

const oneway = 'yes';
const onRoad = (tags, road = {}) =>
  new Sketch().node('0,0', tags).way('-300,0 0,0 300,0', road);
const byBearing = hazards =>
  hazards.toSorted((a, b) => a.bearingDeg - b.bearingDeg);

describe('cameras', () => {
  const camera = { highway: 'speed_camera', maxspeed: '90' };

  test.each([
    [{}, {}, null],
    [{}, { oneway: '-1' }, 270],
    [{ direction: 'forward' }, {}, 90],
    [{ direction: '270' }, {}, null],
  ])(
    '%j on a road with %j has the bearing %s',
    async (tags, road, bearingDeg) => {
      expect(
        await onRoad({ ...camera, ...tags }, road).hazards(),
      ).toMatchObject([
        { kind: 'camera', subtype: 'violation', valueKmh: 90, bearingDeg },
      ]);
    },
  );

  test('an enforcement relation gives the type and direction', async () => {
    const hazards = await onRoad({})
      .node('5,-8', camera)
      .relation(
        { from: '-300,0', to: '0,0', device: '5,-8' },
        { type: 'enforcement', enforcement: 'traffic_signals' },
      )
      .hazards();
    expect(spots(hazards)).toEqual(['5,-8 90°']);
    expect(hazards[0].subtype).toBe('red_light');
  });

  test('only surveillance of traffic counts', async () => {
    const tags = { man_made: 'surveillance' };
    const map = onRoad(tags).node('300,0', {
      ...tags,
      'surveillance:zone': 'traffic',
    });
    expect(await map.hazards()).toMatchObject([{ subtype: 'monitoring' }]);
  });
});

describe('signs', () => {
  test.each([
    [{ direction: 'forward' }, ['zone_entry', 'zone_exit']],
    [{ direction: 'W' }, ['zone_entry', 'zone_exit']],
    [{ direction: 'forward', city_limit: 'end' }, ['zone_exit', 'zone_entry']],
    [{}, []],
  ])('a town sign with %j gives %j, eastbound first', async (tags, kinds) => {
    const hazards = await onRoad({
      traffic_sign: 'city_limit',
      ...tags,
    }).hazards();
    expect(byBearing(hazards).map(hazard => hazard.kind)).toEqual(kinds);
  });

  test('a town sign with no direction takes it from the mapped zone', async () => {
    const hazards = await new Sketch()
      .node('0,0', { traffic_sign: 'city_limit', name: 'Long Thành' })
      .way('-300,0 0,0', { 'maxspeed:type': 'VN:urban' })
      .way('0,0 300,0')
      .hazards();
    expect(byBearing(hazards)).toMatchObject([
      { kind: 'zone_exit', bearingDeg: 90 },
      { kind: 'zone_entry', bearingDeg: 270, name: 'Long Thành' },
    ]);
  });

  test('a speed sign binds the traffic that faces it', async () => {
    const sign = {
      traffic_sign: 'maxspeed',
      maxspeed: '40',
      'traffic_sign:direction': 'backward',
    };
    expect(await onRoad(sign).hazards()).toMatchObject([
      { kind: 'speed_limit', valueKmh: 40, bearingDeg: 270 },
    ]);
  });

  test('a crossing of two tracks is one hazard each way', async () => {
    const crossing = { railway: 'level_crossing' };
    const map = new Sketch()
      .node('0,0', crossing)
      .node('5,0', crossing)
      .way('-300,0 0,0 5,0 300,0');
    expect(byBearing(await map.hazards())).toMatchObject([
      { subtype: 'level_crossing', bearingDeg: 90 },
      { subtype: 'level_crossing', bearingDeg: 270 },
    ]);
  });
});

describe('tolls', () => {
  const booth = { barrier: 'toll_booth' };

  test('the lanes of a station give one hazard each way, on the middle lane', async () => {
    const map = new Sketch();
    for (const y of [-25, -15, -5, 5, 15, 25]) {
      map
        .node(`0,${y}`, booth)
        .way(`-300,${y} 0,${y} 300,${y}`, { oneway: y < 0 ? oneway : '-1' });
    }
    const name = 'Trạm thu phí Long Phước';
    const hazards = await map.node('20,60', { ...booth, name }).hazards();
    expect(spots(hazards)).toEqual(['0,-15 90°', '0,15 270°']);
    expect(hazards).toMatchObject([{ name }, { name }]);
  });

  test.each([
    [{}, { highway: 'service' }, 0],
    [{}, { highway: 'tertiary' }, 0],
    [{}, { access: 'customers' }, 0],
    [{ amenity: 'ferry_terminal' }, {}, 0],
    [{ name: 'Trạm Thu Phí Chợ Bình Điền' }, { highway: 'tertiary' }, 0],
    [{ name: 'Trạm thu phí sân bay Tân Sơn Nhất' }, { highway: 'primary' }, 0],
    [{ name: 'Trạm thu phí Chợ Mới' }, { highway: 'trunk' }, 2],
    [{}, { highway: 'tertiary', toll: 'yes' }, 2],
  ])('a booth with %j on %j gives %d', async (tags, road, count) => {
    expect(await onRoad({ ...booth, ...tags }, road).hazards()).toHaveLength(
      count,
    );
  });
});

describe('a survey row', () => {
  function sheet(type, east, bearing) {
    const { lat, lon } = pointAt(east, 0);
    return `kind,subtype,lat,lon,bearingDeg\n${type},${lat},${lon},${bearing}`;
  }

  test.each([
    ['camera,violation', 25, 100, ['25,0 100°']],
    ['camera,violation', 25, '', ['25,0 null°']],
    ['camera,violation', 35, 90, ['0,0 90°', '35,0 90°']],
    ['camera,violation', 25, 270, ['0,0 90°', '25,0 270°']],
    ['camera,red_light', 25, 90, ['0,0 90°', '25,0 90°']],
  ])(
    '%s, %d m from a mapped camera with bearing %j, leaves %j',
    async (type, east, bearing, left) => {
      const map = onRoad({ highway: 'speed_camera' }, { oneway });
      expect(spots(await map.hazards(sheet(type, east, bearing)))).toEqual(
        left,
      );
    },
  );

  test('overrides its own direction of a toll station from 300 m', async () => {
    const hazards = await onRoad({ barrier: 'toll_booth' }).hazards(
      sheet('toll,', 290, 90),
    );
    expect(spots(hazards)).toEqual(['0,0 270°', '290,0 90°']);
  });
});
