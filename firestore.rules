rules_version = '2';

// Only Cloud Functions access Firestore. They use the Admin SDK, which bypasses these rules, and
// take the owner of every document from the caller's verified token.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
