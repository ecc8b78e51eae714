<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M54,27C42.4,27 33,36.2 33,47.6C33,62 54,83 54,83C54,83 75,62 75,47.6C75,36.2 65.6,27 54,27ZM52.5,63L52.5,55C45,55 41.5,50.5 41.5,43.5C47,43.5 51,45.5 52.8,49.5C53.3,41.5 58,37.5 66,37.5C66,46.5 62.5,51.5 55.5,52.5L55.5,63Z" />
    </group>
</vector>
