<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/brand_mint" android:pathData="M12,0H36Q48,0 48,12V36Q48,48 36,48H12Q0,48 0,36V12Q0,0 12,0z" />
    <path android:fillColor="@color/brand_sun" android:pathData="M21.5,12a4.5,4.5 0,1 0,9 0a4.5,4.5 0,1 0,-9 0z" />
    <path android:fillColor="@color/brand_leaf" android:pathData="M48,26L37,15 26,27q-3,3 3,5 13,6 3,16h4q12,0 12,-12z" />
    <path android:fillColor="@color/brand_green" android:pathData="M0,25l13,-14 12,15q-9,4 -1,8 7,5 -12,14Q0,48 0,36z" />
</vector>
