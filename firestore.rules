rules_version = '2';

// Whatever no rule allows is denied. The app itself uses only callables, which
// check ownership themselves. Reports, photos, cases, hazards and tolls have no
// rule, and neither has users/{uid}, which holds the consent record and the
// daily count: only the server reads or writes them. Roles are claims of the
// sign-in record.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid}/synced/{part} {
      function ownerWithConsent() {
        return request.auth != null
          && request.auth.uid == uid
          && get(/databases/$(database)/documents/users/$(uid))
            .data.get('consent', null) != null;
      }

      allow read, delete: if ownerWithConsent();
      allow create, update: if ownerWithConsent() && (
        (part == 'settings' && isSettings(request.resource.data))
        || (part == 'places' && isPlaces(request.resource.data))
        || (part == 'history' && isHistory(request.resource.data))
      );
    }

    // The shapes below repeat src/core/sync/profile.ts.

    function within(value, min, max) {
      return value >= min && value <= max;
    }

    function isWhole(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isUnsetOrWithin(value, min, max) {
      return value == null || within(value, min, max);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isStamped(data, fields) {
      return data.keys().hasOnly(['values', 'changedAt'])
        && data['values'].keys().hasOnly(fields)
        && data.changedAt.keys().hasOnly(fields);
    }

    function isPlace(place) {
      return place.keys().hasOnly(['lat', 'lon', 'name', 'address'])
        && within(place.lat, -90, 90)
        && within(place.lon, -180, 180)
        && isText(place.name, 200)
        && isText(place.address, 300);
    }

    function isPlaces(data) {
      let home = data['values'].get('home', null);
      let work = data['values'].get('work', null);
      return isStamped(data, ['home', 'work'])
        && (home == null || isPlace(home))
        && (work == null || isPlace(work));
    }

    function isSearch(search) {
      return search.keys().hasOnly(['id', 'at', 'query', 'place'])
        && isText(search.id, 40)
        && search.at is int
        && isText(search.query, 200)
        && isPlace(search.place);
    }

    // Rules cannot loop, so they check the newest search. The server checks
    // every entry when it reads, and ignores a document that fails.
    function isHistory(data) {
      return data.keys().hasOnly(['searches', 'removed', 'horizon'])
        && data.searches is list && data.searches.size() <= 50
        && data.removed is list && data.removed.size() <= 200
        && data.horizon is int
        && (data.searches.size() == 0 || isSearch(data.searches[0]));
    }

    function isVolumes(volumes) {
      return volumes.size() == 4
        && isWhole(volumes.speeding, 0, 100)
        && isWhole(volumes.camera, 0, 100)
        && isWhole(volumes.sign, 0, 100)
        && isWhole(volumes.nav, 0, 100);
    }

    function isSwitches(enabled) {
      return enabled.keys().toSet() == ['speeding', 'camera', 'sign', 'nav'].toSet()
        && enabled.values().hasOnly([true, false]);
    }

    function isSettings(data) {
      let settings = data['values'];
      let etcBalanceVnd = settings.get('etcBalanceVnd', null);
      return isStamped(data, [
          'vehicle', 'heightM', 'widthM', 'weightT', 'tollGroup', 'volumes',
          'enabled', 'cameraWarnM', 'voiceId', 'speechRate', 'bubbleOn',
          'etcBalanceVnd', 'mapLayer', 'mapTheme'
        ])
        && settings.get('vehicle', 'car_under9') in [
          'motorbike_under50', 'motorbike', 'car_under9', 'car_9_16',
          'bus_16_29', 'bus_30plus', 'truck_light', 'truck_medium',
          'truck_heavy', 'tractor_trailer', 'specialised', 'tricycle',
          'rudimentary'
        ]
        && isUnsetOrWithin(settings.get('heightM', null), 0.5, 6)
        && isUnsetOrWithin(settings.get('widthM', null), 0.3, 5)
        && isUnsetOrWithin(settings.get('weightT', null), 0.05, 100)
        && settings.get('tollGroup', null) in [null, 1, 2, 3, 4, 5]
        && (!('volumes' in settings) || isVolumes(settings.volumes))
        && (!('enabled' in settings) || isSwitches(settings.enabled))
        && isWhole(settings.get('cameraWarnM', 600), 300, 1500)
        && isText(settings.get('voiceId', ''), 200)
        && within(settings.get('speechRate', 1), 0.8, 1.5)
        && settings.get('bubbleOn', false) is bool
        && (etcBalanceVnd == null || isWhole(etcBalanceVnd, 0, 1000000000))
        && settings.get('mapLayer', 'standard') in ['standard', 'satellite']
        && settings.get('mapTheme', 'auto') in ['auto', 'day', 'night'];
    }
  }
}
