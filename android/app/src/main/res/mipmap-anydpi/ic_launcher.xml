<!-- For Android 7, which has no adaptive icons and still runs on many handhelds. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="2dp" />
