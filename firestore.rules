rules_version = '2';

// Whatever is not allowed here is denied. The limits are those of src/model/limits.ts; docs/access.md has the table.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Who is asking

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function membership(spaceId) {
      return get(/databases/$(database)/documents/spaces/$(spaceId)/members/$(request.auth.uid)).data;
    }

    function isMember(spaceId) {
      return request.auth != null && membership(spaceId).active == true;
    }

    function isOwner(spaceId) {
      let me = membership(spaceId);
      return me.active == true && me.role == 'owner';
    }

    function planAllowsWrites(spaceId) {
      let plan = get(/databases/$(database)/documents/entitlements/$(spaceId)).data;
      return plan.status in ['trial', 'active', 'grace'] && plan.expiresAt > request.time;
    }

    // ---- Fields

    function isText(value, max) {
      return value is string && value.size() > 0 && value.size() <= max;
    }

    function isOptionalText(data, field, max) {
      return !(field in data) || isText(data[field], max);
    }

    function isInstant(value) {
      return value is int && value >= 0 && value <= 253402300799999;
    }

    function isDay(value) {
      return value.matches('[1-9][0-9]{3}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    function isOptionalDay(data, field) {
      return !(field in data) || isDay(data[field]);
    }

    function hasValidPhoto(data) {
      return !('photoKey' in data) || data.photoKey.matches('[A-Za-z0-9][A-Za-z0-9_.-]{0,199}');
    }

    function hasValidAuthor(data) {
      return isText(data.createdByName, 40) && data.get('restored', true) is bool;
    }

    function hasOnly(data, fields) {
      return data.keys().hasOnly(fields.concat(['createdBy', 'updatedAt', 'deleted', 'syncedAt']));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // ---- Synced documents

    // An update must be a tombstone, newer, or an identical replay. A tombstone is final.
    function follows(data, before) {
      return data.createdBy == before.createdBy
        && (data.deleted || (!before.deleted && (data.updatedAt > before.updatedAt || changesOnly(['syncedAt']))));
    }

    function isSyncedWrite(spaceId, id) {
      let data = request.resource.data;
      return id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
        && data.deleted is bool
        && isInstant(data.updatedAt)
        && data.syncedAt == request.time
        && (!data.deleted || hasOnly(data, []))
        && (resource == null || follows(data, resource.data))
        && planAllowsWrites(spaceId);
    }

    function isOwnWrite(spaceId, id) {
      return isUser(request.resource.data.createdBy) && isSyncedWrite(spaceId, id);
    }

    function isTombstone() {
      return request.resource.data.deleted == true;
    }

    function isEvent(data) {
      return hasOnly(data, ['kind', 'at', 'createdByName', 'note', 'photoKey', 'potty', 'endedAt', 'restored'])
        && data.kind in ['potty', 'meal', 'walk', 'nap', 'train', 'note']
        && isInstant(data.at)
        && hasValidAuthor(data)
        && isOptionalText(data, 'note', 1000)
        && hasValidPhoto(data)
        && (!('potty' in data) || (data.kind == 'potty' && data.potty is list
          && data.potty.hasOnly(['pee', 'poop', 'accident']) && data.potty.toSet().size() == data.potty.size()))
        && (!('endedAt' in data) || (data.kind in ['nap', 'walk'] && isInstant(data.endedAt) && data.endedAt >= data.at));
    }

    function isTick(data) {
      return hasOnly(data, ['routineItemId', 'date', 'eventId'])
        && isText(data.routineItemId, 128)
        && isText(data.eventId, 128)
        && isDay(data.date);
    }

    function isRoutineItem(data) {
      return hasOnly(data, ['time', 'kind', 'label', 'order'])
        && data.time.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && data.kind in ['potty', 'meal', 'walk', 'nap', 'train']
        && data.label is string && data.label.size() <= 60
        && data.order is int && data.order >= 0 && data.order <= 1000000;
    }

    function isPuppy(data) {
      return hasOnly(data, ['name', 'sex', 'breed', 'birthDate', 'homeDate', 'photoKey', 'microchip', 'vetPhone', 'careNotes'])
        && isText(data.name, 40)
        && data.sex in ['male', 'female', 'unknown']
        && isOptionalText(data, 'breed', 60)
        && isOptionalDay(data, 'birthDate')
        && isOptionalDay(data, 'homeDate')
        && hasValidPhoto(data)
        && isOptionalText(data, 'microchip', 30)
        && isOptionalText(data, 'vetPhone', 30)
        && isOptionalText(data, 'careNotes', 2000);
    }

    function isRecordOf(data, type, fields) {
      return data.type == type && hasOnly(data, fields.concat(['type', 'createdByName', 'restored']));
    }

    function isHealthRecord(data) {
      return hasValidAuthor(data) && (
        (isRecordOf(data, 'weight', ['date', 'kg'])
          && isDay(data.date) && data.kg is number && data.kg >= 0.1 && data.kg <= 120)
        || (isRecordOf(data, 'vaccination', ['name', 'givenOn', 'nextDue'])
          && isText(data.name, 100) && isDay(data.givenOn) && isOptionalDay(data, 'nextDue'))
        || (isRecordOf(data, 'medicine', ['name', 'dose', 'at', 'nextDue'])
          && isText(data.name, 100) && isOptionalText(data, 'dose', 60) && isInstant(data.at) && isOptionalDay(data, 'nextDue'))
        || (isRecordOf(data, 'vetVisit', ['date', 'reason', 'notes'])
          && isDay(data.date) && isText(data.reason, 100) && isOptionalText(data, 'notes', 1000))
        || (isRecordOf(data, 'note', ['date', 'text'])
          && isDay(data.date) && isText(data.text, 1000))
        || (isRecordOf(data, 'expense', ['date', 'category', 'amount', 'currency'])
          && isDay(data.date) && data.category in ['vet', 'food', 'supplies', 'training', 'other']
          && data.amount is number && data.amount > 0 && data.amount <= 1000000000 && data.currency.matches('[A-Z]{3}'))
      );
    }

    // ---- Paths

    match /users/{uid} {
      allow get: if isUser(uid);
      allow create: if isUser(uid)
        && request.resource.data.keys().hasOnly(['displayName', 'email', 'createdAt'])
        && isText(request.resource.data.displayName, 40)
        && isText(request.resource.data.email, 254)
        && request.resource.data.createdAt == request.time;
      allow update: if isUser(uid) && changesOnly(['displayName']) && isText(request.resource.data.displayName, 40);
    }

    match /entitlements/{spaceId} {
      allow get: if isMember(spaceId);
    }

    match /invites/{code} {
      allow read: if isUser(resource.data.createdBy);
    }

    // How a phone finds its spaces, and learns that it has lost one.
    match /{path=**}/members/{uid} {
      allow read: if isUser(resource.data.userId);
    }

    match /spaces/{spaceId} {
      allow get: if isMember(spaceId);
      allow update: if isOwner(spaceId) && planAllowsWrites(spaceId)
        && changesOnly(['paletteId']) && isText(request.resource.data.paletteId, 40);

      match /members/{uid} {
        allow read: if isUser(uid) || isMember(spaceId);
        // A name belongs to its bearer, so this needs no plan.
        allow update: if isUser(uid) && resource.data.active == true
          && changesOnly(['displayName']) && isText(request.resource.data.displayName, 40);
      }

      match /events/{id} {
        allow read: if isMember(spaceId);
        allow create, update: if isMember(spaceId) && isOwnWrite(spaceId, id) && (isTombstone() || isEvent(request.resource.data));
      }

      match /ticks/{id} {
        allow read: if isMember(spaceId);
        allow create, update: if isMember(spaceId) && isOwnWrite(spaceId, id) && (isTombstone() || isTick(request.resource.data));
      }

      match /routineItems/{id} {
        allow read: if isMember(spaceId);
        allow create, update: if isOwner(spaceId) && isOwnWrite(spaceId, id) && (isTombstone() || isRoutineItem(request.resource.data));
      }

      match /puppies/{id} {
        allow read: if isMember(spaceId);
        allow create, update: if isOwner(spaceId) && isOwnWrite(spaceId, id) && (isTombstone() || isPuppy(request.resource.data));
      }

      match /healthRecords/{id} {
        allow read: if isMember(spaceId);
        allow create, update: if isOwnWrite(spaceId, id) && isMember(spaceId) && (isTombstone() || isHealthRecord(request.resource.data));
        // The one write to another person's document: the space's owner may delete, never edit, a health record.
        allow update: if isTombstone() && isOwner(spaceId) && isSyncedWrite(spaceId, id);
      }
    }
  }
}
