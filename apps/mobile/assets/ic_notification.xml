<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
  <path
      android:fillColor="#FFFFFF"
      android:pathData="M2,11h2v8h-2z M8,7h2v12h-2z M14,5h2v14h-2z M20,14h2v5h-2z"
      android:strokeColor="#FFFFFF"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
</vector>
