<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:drawable="@drawable/ic_mark" android:gravity="center" android:width="160dp" android:height="160dp" />
</layer-list>
