<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M36.5,12.5 A17,17 0 1 0 36.5,35.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="9" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M19,24 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0" />
</vector>
