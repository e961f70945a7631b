rules_version = '2';

// Whatever is not allowed here is refused. The server and the operator's console are not bound by
// these rules, so a collection with no write rule is theirs alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function isUser(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isDriver(uid) {
      return isUser(uid) && 'driver' in stored('users', request.auth.uid).roles;
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isBetween(value, least, most) {
      return value is number && value >= least && value <= most;
    }

    match /users/{uid} {
      function isProfileEdit(user) {
        let changed = user.diff(resource.data).affectedKeys();
        return changed.hasOnly(['name', 'phone', 'receiptEmail', 'textScale', 'language'])
          && (!('name' in changed) || isName(user.name))
          && (!('phone' in changed) || user.phone.matches('[+][1-9][0-9]{5,14}'))
          && (!('receiptEmail' in changed) || isEmail(user.receiptEmail))
          && (!('textScale' in changed) || isBetween(user.textScale, 1, 2))
          && (!('language' in changed) || user.language in ['nb', 'en']);
      }

      function isName(value) {
        return isText(value, 80) && value.matches('[^[:cntrl:]]+');
      }

      function isEmail(value) {
        return isText(value, 254) && value.matches('[^@,;<>[:space:]]+@[^@,;<>[:space:]]+');
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid) && isProfileEdit(request.resource.data);

      // Favourites are written through a function, since rules can neither count them nor
      // compare labels with æ, ø and å whatever their case.
      match /places/{id} {
        allow read: if isUser(uid);
      }

      match /notices/{id} {
        allow read, delete: if isUser(uid);
      }

      match /pickupCodes/{bookingId} {
        allow read: if isUser(uid);
      }

      // Written through a command, which limits their number.
      match /pushTokens/{id} {
        allow read, delete: if isUser(uid);
      }
    }

    match /driverStatus/{uid} {
      function hasPosition(status) {
        return isBetween(status.lat, -90, 90)
          && isBetween(status.lng, -180, 180)
          && isBetween(status.heading, 0, 360);
      }

      // Statuses of format version 1 also hold a `geohash`.
      function isStatus(status) {
        return status.keys().hasOnly([
            'driverId', 'online', 'vehicleId', 'serviceCode',
            'lat', 'lng', 'geohash', 'heading', 'updatedAt', 'visibleToRider'
          ])
          && status.driverId == uid
          && status.online is bool
          && isText(status.vehicleId, 128)
          && status.serviceCode in ['taxi', 'limo', 'boat', 'yacht']
          && (status.keys().hasAny(['lat', 'lng', 'heading']) ? hasPosition(status) : !status.online)
          && (!('geohash' in status) || isText(status.geohash, 22))
          && status.updatedAt is int;
      }

      function isInCurrentPeriod(status) {
        let periodMs = 20 * 60 * 1000;
        return status.updatedAt / periodMs == request.time.toMillis() / periodMs;
      }

      // The role and the vehicle are looked up when the driver goes online, and once in each period.
      // The server deletes the status when either is taken away, so other updates need no lookup.
      function isPositionUpdate(status) {
        return status.online
          && status.diff(resource.data).affectedKeys().hasOnly(['lat', 'lng', 'heading', 'updatedAt'])
          && isInCurrentPeriod(resource.data)
          && isInCurrentPeriod(status);
      }

      function grantsNoAccess(status) {
        return !('visibleToRider' in status) || status.visibleToRider == resource.data.visibleToRider;
      }

      function namesOwnVehicle(status) {
        let vehicle = stored('vehicles', status.vehicleId);
        return vehicle.driverId == uid && vehicle.serviceCode == status.serviceCode;
      }

      function isRiderOfLiveJob() {
        let job = stored('bookings', stored('driverLocks', uid).bookingId);
        return job.riderId == request.auth.uid
          && job.driverId == uid
          && job.state in ['accepted', 'driver_arriving', 'arrived', 'in_progress'];
      }

      // The server sets `visibleToRider` for a live job. The lookups serve a status that lacks it.
      allow get: if isUser(uid)
        || isUser(resource.data.get('visibleToRider', null))
        || (signedIn() && isRiderOfLiveJob());
      allow create, update: if isUser(uid)
        && isStatus(request.resource.data)
        && grantsNoAccess(request.resource.data)
        && ((resource != null && isPositionUpdate(request.resource.data))
          || (isDriver(uid) && namesOwnVehicle(request.resource.data)));
    }

    match /driverProfiles/{uid} {
      allow get: if isUser(uid);
    }

    match /bookings/{id} {
      allow read: if isUser(resource.data.riderId) || isDriver(resource.data.visibleToDriver);
    }

    match /offers/{id} {
      allow read: if isUser(resource.data.driverId) && resource.data.result in ['pending', 'accepted'];
    }

    match /paymentMethods/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /receipts/{id} {
      allow read: if isUser(resource.data.riderId);
    }

    match /ratings/{id} {
      allow read: if isUser(resource.data.riderId);
    }

    match /serviceTypes/{code} {
      allow read: if signedIn();
    }

    match /rentalStations/{id} {
      allow read: if signedIn();
    }

    match /vehicles/{id} {
      allow read: if isUser(resource.data.driverId)
        || (signedIn() && resource.data.serviceCode in ['boat_rental', 'yacht_rental', 'bike_rental']);
    }
  }
}
