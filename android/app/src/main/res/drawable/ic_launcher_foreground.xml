<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M44.5,20.5 A17,17 0 1 0 44.5,43.5"
            android:strokeColor="@color/brand_navy"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
        <path
            android:fillColor="@color/brand_amber"
            android:pathData="M27,32 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0" />
    </group>
</vector>
